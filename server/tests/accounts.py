"""Requests to the account routes, shared by the tests."""

from tests.factories import PASSWORD, generate_email


def get_error(response):
    return response.status_code, response.json["code"]


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def invite_user(client, admin_headers, **fields):
    body = {"email": generate_email(), "role": "manager"} | fields
    return client.post("/admin/users", json=body, headers=admin_headers)


def accept_invitation(client, code, password=PASSWORD):
    return client.post("/auth/invitations/accept", json={"code": code, "password": password})
