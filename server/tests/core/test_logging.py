from qalada.core.logging import redact_email_addresses


def test_email_address_in_a_database_error_is_redacted():
    entry = {"exception": "Key (email)=(first.last+tag@mail.example) already exists", "status": 500}

    assert redact_email_addresses(None, "error", entry) == {
        "exception": "Key (email)=([email]) already exists",
        "status": 500,
    }
