"""Imports beside other imports, readers and admins, with two worker processes."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select

from tests.accounts import sign_in
from tests.factories import create_shop
from tests.faults.deployment import Deployment, build_day
from tests.feed.samples import create_sample_company
from tests.servers import run_redis, run_worker
from tillsight.feed.facts import SaleDoc
from tillsight.secret_codes import hash_secret


@pytest.fixture(scope="module", autouse=True)
def workers(process_environment, redis_port):
    with run_redis(redis_port), run_worker(process_environment), run_worker(process_environment):
        yield


def add_shop_to_day(revenue, pos_code):
    """Return the files of `build_day` with the rows of a second shop."""
    return {
        name: content + build_day(revenue, pos_code)[name].partition("\n")[2]
        for name, content in build_day(revenue).items()
    }


def test_same_upload_sent_twice_at_once_counts_once(deployment):
    with ThreadPoolExecutor() as executor:
        import_ids = list(executor.map(deployment.upload_files, [build_day(200)] * 2))

    assert [deployment.wait_for_status(import_id) for import_id in import_ids] == ["succeeded"] * 2
    assert deployment.get_revenues() == [200, 200]


def test_latest_of_simultaneous_extractions_stays(deployment):
    def upload_extraction(minute):
        extracted_at = datetime(2024, 3, 6, tzinfo=UTC) + timedelta(minutes=minute)
        return deployment.upload_files(build_day(minute), extracted_at=extracted_at.isoformat())

    with ThreadPoolExecutor() as executor:
        import_ids = list(executor.map(upload_extraction, [3, 8, 1, 6, 2, 7, 4, 5]))

    assert {deployment.wait_for_status(import_id) for import_id in import_ids} == {"succeeded"}
    assert deployment.get_revenues() == [8, 8]


def test_reader_sees_nothing_of_a_running_import(deployment):
    with deployment.pause_import() as wait_for_import:
        import_id = deployment.upload_files(build_day(200))
        wait_for_import()

        assert deployment.get_revenues() == [100, 100]
    deployment.wait_for_status(import_id)


def test_each_response_is_consistent_while_imports_commit(deployment):
    def import_revenues():
        for revenue in range(1, 21):
            deployment.wait_for_status(deployment.upload_files(build_day(revenue)))

    observed_revenues = set()
    with ThreadPoolExecutor() as executor:
        imports = executor.submit(import_revenues)
        while not imports.done():
            response = deployment.get_statistic("cash-desks")
            parts = [response["totals"], *response["desks"], *response["operators"]]
            revenues = {Decimal(part["total_revenue"]) for part in parts}
            assert len(revenues) == 1
            observed_revenues |= revenues
        imports.result()

    assert len(observed_revenues) > 1


def test_running_import_blocks_no_sign_in_and_no_admin_change(deployment, api, admin):
    with deployment.pause_import() as wait_for_import:
        import_id = deployment.upload_files(build_day(200))
        wait_for_import()
        responses = [
            sign_in(api, admin.email),
            api.post("/admin/pos", headers=deployment.admin_headers, json={"code": "B", "name": "Shop B"}),
            api.post("/admin/company/feed-key", headers=deployment.admin_headers),
        ]
    deployment.feed_headers = {"Authorization": f"Bearer {responses[-1].json()['feed_key']}"}

    assert all(response.ok for response in responses)
    assert deployment.wait_for_status(import_id) == "succeeded"


def test_running_import_does_not_delay_another_company(deployment, api):
    feed_key = f"other-{deployment.company_id}"
    other = Deployment(api, create_sample_company(feed_key_hash=hash_secret(feed_key)).id, feed_key, None)

    with deployment.pause_import() as wait_for_import:
        import_id = deployment.upload_files(build_day(200))
        wait_for_import()

        assert other.wait_for_status(other.upload_files(build_day(5))) == "succeeded"
    deployment.wait_for_status(import_id)


def test_shop_deleted_during_an_import_leaves_no_rows(deployment, api, session, company):
    pos_id = create_shop(company, "B").id

    with deployment.pause_import() as wait_for_import:
        import_id = deployment.upload_files(add_shop_to_day(200, "B"))
        wait_for_import()
        api.delete(f"/admin/pos/{pos_id}", headers=deployment.admin_headers).raise_for_status()

    assert deployment.wait_for_status(import_id) == "failed"
    assert deployment.get_import(import_id)["errors"][0]["message"] == "The shop was deleted during the import."
    assert session.scalars(select(SaleDoc).filter_by(pos_id=pos_id)).all() == []
    assert deployment.get_revenues() == [100, 100]
