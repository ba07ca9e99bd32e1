from tests.datasets import create_feed_client, import_shop_data
from tests.feed.samples import FeedClient, build_sale


def get_company(client, admin_headers):
    return client.get("/admin/company", headers=admin_headers).json


def test_new_company_has_no_feed_activity(client, admin_headers):
    overview = get_company(client, admin_headers)

    assert (overview["has_feed_key"], overview["feed_last_sync"], overview["recent_imports"]) == (False, None, [])


def test_import_sets_the_last_sync_of_its_shop(client, admin_headers, company, shop):
    import_shop_data(client, company, shop.code, ["1"])

    overview = get_company(client, admin_headers)

    assert overview["feed_last_sync"] == overview["shops"][0]["last_sync"] == "2026-11-19T14:40:00Z"


def test_recent_imports_start_with_the_newest_and_its_errors(client, admin_headers, company, shop):
    feed = create_feed_client(client, company)
    feed.import_files({"sale_docs": build_sale(10, pos_code=shop.code)})
    feed.import_files({"sale_docs": build_sale(10, pos_code="UNKNOWN")})

    newest, oldest = get_company(client, admin_headers)["recent_imports"]

    assert (newest["status"], newest["errors"][0]["column"], oldest["status"]) == ("failed", "pos_code", "succeeded")


def test_rotation_replaces_the_feed_key(client, admin_headers, company):
    old_feed = create_feed_client(client, company)

    feed_key = client.post("/admin/company/feed-key", headers=admin_headers).json["feed_key"]

    files = {"sale_docs": build_sale(10)}
    assert old_feed.upload_files(files).status_code == 401
    assert FeedClient(client, company, feed_key).upload_files(files).status_code == 202
