def test_unknown_route_returns_the_error_shape(client, headers):
    response = client.get("/unknown", headers=headers)

    assert (response.status_code, response.json) == (
        404,
        {"code": "NOT_FOUND", "message": "Not Found", "details": None},
    )
