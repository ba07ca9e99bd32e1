from redis import Redis

from tests.accounts import accept_invitation, get_error, sign_in
from tests.factories import PASSWORD, create_active_user, generate_email


def fail_sign_ins(client, email, attempt_count):
    return [sign_in(client, email, "wrong").status_code for _ in range(attempt_count)]


def test_ten_failures_block_the_account_from_any_address(client, user):
    fail_sign_ins(client, user.email, 10)
    client.environ_base["REMOTE_ADDR"] = "192.0.2.1"

    assert get_error(sign_in(client, f" {user.email.upper()}")) == (429, "RATE_LIMITED")


def test_unknown_address_is_limited_like_an_account(client, user):
    assert fail_sign_ins(client, generate_email(), 11) == fail_sign_ins(client, user.email, 11) == [401] * 10 + [429]


def test_blocked_account_does_not_block_a_colleague(client, company, user):
    fail_sign_ins(client, user.email, 10)

    assert sign_in(client, create_active_user(company).email).status_code == 200


def test_successful_sign_ins_are_not_counted(client, user):
    assert {sign_in(client, user.email).status_code for _ in range(12)} == {200}


def test_thirty_failures_block_the_address(client, user):
    for _ in range(30):
        sign_in(client, generate_email())

    assert sign_in(client, user.email).status_code == 429


def test_forwarded_address_is_ignored_without_a_trusted_proxy(client, user):
    for _ in range(30):
        sign_in(client, generate_email())
    client.environ_base["HTTP_X_FORWARDED_FOR"] = "192.0.2.2"

    assert sign_in(client, user.email).status_code == 429


def test_wrong_codes_are_limited(client):
    assert [accept_invitation(client, "WRONG").status_code for _ in range(31)] == [400] * 30 + [429]


def test_reset_requests_are_limited_per_email(client):
    body = {"email": generate_email()}

    assert [client.post("/auth/password-resets", json=body).status_code for _ in range(6)] == [204] * 5 + [429]


def test_wrong_current_passwords_are_limited(client, headers):
    body = {"current_password": "wrong", "new_password": PASSWORD}

    status_codes = [client.post("/me/password", json=body, headers=headers).status_code for _ in range(11)]

    assert status_codes == [400] * 10 + [429]


def test_counters_are_stored_under_the_key_prefix(client, environment):
    sign_in(client, generate_email())

    with Redis.from_url(environment["REDIS_URL"]) as redis:
        assert redis.keys(f"{environment['REDIS_KEY_PREFIX']}:limits:*{client.environ_base['REMOTE_ADDR']}*")
