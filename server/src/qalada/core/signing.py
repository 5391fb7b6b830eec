import hmac

from pydantic import SecretStr


def compute_signature(secret_key: SecretStr, purpose: str, value: str) -> str:
    """Return the HMAC of `value`. `purpose` keeps a signature from being valid for another use."""
    message = f"{purpose}:{value}".encode()
    return hmac.new(secret_key.get_secret_value().encode(), message, "sha256").hexdigest()
