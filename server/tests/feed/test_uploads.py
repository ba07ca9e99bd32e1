"""The feed's routes, and the life of an upload until its files are removed."""

import io
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.factories import NOW
from tests.feed.samples import SAMPLE_FILES, build_sale, get_all_stored_rows, get_revenues
from tillsight.feed import partitions, uploads
from tillsight.feed.datasets import DATASETS
from tillsight.feed.models import FeedImport, UploadChunk
from tillsight.feed.schemas import FeedUploadRequest, ImportOptions
from tillsight.feed.views import MAX_UPLOAD_SIZE

FILES = {"sale_docs": build_sale(100)}


def count_rows(session, model, company):
    return session.scalar(select(func.count()).select_from(model).filter_by(company_id=company.id))


def run_failing_attempts(feed, session, monkeypatch, attempt_count):
    def raise_error(*arguments):
        raise RuntimeError("The rollups failed.")

    with monkeypatch.context() as patch:
        patch.setattr(partitions, "rebuild_rollups", raise_error)
        for _ in range(attempt_count):
            with pytest.raises(RuntimeError):
                feed.run_worker()
            session.rollback()


def test_upload_is_pending_until_the_worker_runs(feed):
    response = feed.upload_files(FILES)

    assert (response.status_code, response.json["status"]) == (202, "pending")
    assert get_revenues(feed.company) == []


def test_upload_form_has_a_field_for_each_dataset():
    assert FeedUploadRequest.model_fields.keys() - ImportOptions.model_fields.keys() == DATASETS.keys()


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer wrong", "Bearer è", "Basic YTpi"])
def test_upload_requires_the_feed_key(feed, authorization):
    feed.headers = {"Authorization": authorization}

    assert feed.upload_files(FILES).status_code == 401


def test_access_token_is_not_a_feed_key(feed, headers):
    feed.headers = headers

    assert feed.upload_files(FILES).status_code == 401


def test_import_of_another_company_is_not_found(feed, create_feed):
    import_id = feed.upload_files(FILES).json["id"]

    assert create_feed().get_import(import_id)["code"] == "NOT_FOUND"


@pytest.mark.parametrize(
    "fields",
    [
        {"extracted_at": (NOW + timedelta(minutes=6)).isoformat()},
        {"extracted_at": "2026-11-19T12:00:00"},
        {"extracted_at": "0001-01-01T00:00:00+14:00"},
        {"extracted_at": "9999-12-31T23:59:59-14:00"},
        {"encoding": "rot13"},
        {"encoding": "utf-8\0"},
        {"date_order": "day"},
        {"decimal_separator": ";"},
        {"dry_run": "perhaps"},
        {"dryrun": "true"},
        {"dry_run": ["true", "false"]},
        {"level_sales": "level_sales.csv"},
        {"level_sales": ""},
    ],
    ids=ascii,
)
def test_invalid_form_field_is_refused(feed, session, fields):
    response = feed.upload_files(FILES, **fields)

    assert (response.status_code, response.json["code"]) == (400, "INVALID_INPUT")
    assert count_rows(session, FeedImport, feed.company) == 0


def test_option_in_the_query_string_is_refused(feed, client):
    data = {"sale_docs": (io.BytesIO(FILES["sale_docs"].encode()), "sale_docs.csv")}

    assert client.post("/feed/imports?dry_run=true", headers=feed.headers, data=data).status_code == 400


def test_extraction_time_allows_clock_skew(feed):
    assert feed.upload_files(FILES, extracted_at=(NOW + timedelta(minutes=4)).isoformat()).status_code == 202


@pytest.mark.parametrize("files", [{}, FILES | {"sales": "x"}], ids=["no file", "unknown dataset"])
def test_upload_needs_files_of_known_datasets(feed, files):
    assert feed.upload_files(files).status_code == 400


def test_two_files_for_one_dataset_are_refused(feed):
    parts = [(io.BytesIO(build_sale(revenue).encode()), "sale_docs.csv") for revenue in (1, 2)]

    assert feed.upload_files({}, sale_docs=parts).status_code == 400


def test_oversized_upload_is_refused_before_it_is_read(feed, client):
    response = client.post(
        "/feed/imports",
        headers=feed.headers,
        content_type="multipart/form-data; boundary=x",
        environ_overrides={"CONTENT_LENGTH": str(MAX_UPLOAD_SIZE + 1)},
    )

    assert (response.status_code, response.json["code"]) == (413, "PAYLOAD_TOO_LARGE")


def test_upload_may_exceed_the_size_limit_of_other_routes(feed, app):
    content = build_sale(100) + "\n" * app.config["MAX_CONTENT_LENGTH"]

    assert feed.import_files({"sale_docs": content})["status"] == "succeeded"


def test_files_are_reassembled_from_their_chunks(feed, create_feed, monkeypatch):
    reference_feed = create_feed()
    reference_feed.import_files(SAMPLE_FILES)
    monkeypatch.setattr(uploads, "CHUNK_SIZE", 7)

    feed.import_files(SAMPLE_FILES)

    assert get_all_stored_rows(feed.company) == get_all_stored_rows(reference_feed.company)


def test_third_attempt_waits_two_minutes(feed, session, monkeypatch, clock):
    import_id = feed.upload_files(FILES).json["id"]
    run_failing_attempts(feed, session, monkeypatch, 2)
    clock.now += timedelta(seconds=119)

    feed.run_worker()

    assert feed.get_import(import_id)["status"] == "pending"


def test_import_is_retried_after_an_exception(feed, session, monkeypatch, clock):
    feed.upload_files(FILES)
    clock.now += timedelta(minutes=30)
    run_failing_attempts(feed, session, monkeypatch, uploads.MAX_ATTEMPT_COUNT - 1)

    feed.run_worker()

    assert get_revenues(feed.company) == [100]


def test_import_that_always_raises_fails_and_unblocks_the_next(feed, session, monkeypatch, clock):
    import_id = feed.upload_files(FILES).json["id"]
    feed.upload_files({"sale_docs": build_sale(200)})
    clock.now += timedelta(minutes=30)
    run_failing_attempts(feed, session, monkeypatch, uploads.MAX_ATTEMPT_COUNT)

    feed.run_worker()

    assert feed.get_import(import_id)["status"] == "failed"
    assert get_revenues(feed.company) == [200]


@pytest.mark.parametrize(("age", "is_kept"), [(timedelta(hours=23), True), (timedelta(hours=25), False)])
def test_sweep_removes_processed_files_after_24_hours(feed, session, clock, age, is_kept):
    feed.import_files(FILES)
    clock.now += age

    uploads.sweep_uploads()

    assert (count_rows(session, UploadChunk, feed.company) > 0) is is_kept


def test_sweep_keeps_the_files_of_a_pending_upload(feed, clock):
    feed.upload_files(FILES)
    clock.now += timedelta(days=30)

    uploads.sweep_uploads()
    feed.run_worker()

    assert get_revenues(feed.company) == [100]
