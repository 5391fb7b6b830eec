import pytest

DELETION_PATH = "/legal/delete-account"


@pytest.mark.parametrize("page", ["terms", "privacy", "delete-account"])
@pytest.mark.parametrize(
    ("lang", "header", "expected_language"),
    [("", "en", "ru"), ("", "kk-KZ", "kk"), ("ru", "kk", "ru"), ("de", "kk", "kk")],
)
async def test_lang_parameter_overrides_the_header(guest, page, lang, header, expected_language):
    response = await guest.get(f"/legal/{page}?lang={lang}", headers={"Accept-Language": header})

    assert f'<html lang="{expected_language}">' in response.text


async def test_page_has_a_content_security_policy(guest):
    response = await guest.get("/legal/terms")

    assert response.headers["content-security-policy"].startswith("default-src 'none';")


@pytest.fixture
async def code(guest, fakes):
    await guest.post(DELETION_PATH, data={"email": " User@Example.com"})
    return fakes.mailer.get_latest_code("user@example.com")


async def test_emailed_code_deletes_the_account(user, guest, code):
    await guest.post(DELETION_PATH, data={"email": "user@example.com", "code": code})

    assert (await user.get("/me")).status_code == 401


async def test_wrong_code_keeps_the_account(user, guest, code):
    wrong_code = f"{(int(code) + 1) % 1_000_000:06d}"

    response = await guest.post(
        DELETION_PATH, data={"email": "user@example.com", "code": wrong_code}
    )

    assert "Неверный код" in response.text
    assert (await user.get("/me")).status_code == 200


@pytest.mark.usefixtures("user")
async def test_form_does_not_reveal_whether_an_account_exists(guest):
    known = await guest.post(DELETION_PATH, data={"email": "user@example.com"})
    unknown = await guest.post(DELETION_PATH, data={"email": "nobody@example.com"})

    assert known.text == unknown.text.replace("nobody@", "user@")


async def test_invalid_email_is_shown_again_as_text(guest):
    response = await guest.post(DELETION_PATH, data={"email": '"><b>'})

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text
