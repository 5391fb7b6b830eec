import pytest


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [
        ("ru", "Максимум — 100."),
        ("kk-KZ,ru;q=0.8", "Ең көбі — 100."),
        ("en-US", "Максимум — 100."),
    ],
)
async def test_error_follows_accept_language(guest, accept_language, expected):
    response = await guest.get("/news?limit=101", headers={"Accept-Language": accept_language})

    assert response.json() == {
        "code": "invalid_input",
        "message": expected,
        "fields": {"limit": expected},
    }


@pytest.mark.parametrize("path", ["/missing", "/news/not-a-uuid"])
async def test_unknown_address_is_not_found(guest, path):
    assert (await guest.get(path)).json()["code"] == "not_found"


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe\xfd", b'{"email": "\\ud800@example.com"}'])
async def test_malformed_json_is_invalid_input(guest, body):
    headers = {"Content-Type": "application/json"}

    assert (await guest.post("/auth/codes", content=body, headers=headers)).status_code == 422


async def test_body_over_one_megabyte_is_refused_with_the_limit(guest):
    response = await guest.post("/auth/codes", json={"email": "a" * 1_100_000})

    assert (response.status_code, "1 МБ" in response.json()["message"]) == (413, True)


async def test_chunked_body_over_the_limit_is_refused(guest):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * 500_000

    assert (await guest.post("/auth/codes", content=generate_chunks())).status_code == 413
