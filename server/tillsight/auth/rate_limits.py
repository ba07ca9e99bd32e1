"""Rate limits of the routes that check a password or a code, or that send mail."""

from flask import Response, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from tillsight.auth.guards import get_current_user
from tillsight.secret_codes import hash_secret

limiter = Limiter(get_remote_address)


def is_failed_attempt(response: Response) -> bool:
    return response.status_code in (400, 401)


def get_email_key() -> str:
    """Identify the submitted address, whether or not it has an account, without storing it in Redis."""
    body = request.get_json(force=True, silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    return hash_secret(email.strip().lower()) if isinstance(email, str) else get_remote_address()


def get_user_key() -> str:
    return str(get_current_user().id)


limit_failures_per_address = limiter.shared_limit("30 per 15 minutes", "failures", deduct_when=is_failed_attempt)
limit_failures_per_email = limiter.limit("10 per 15 minutes", key_func=get_email_key, deduct_when=is_failed_attempt)
# A failure counts only once it is answered, so this limit bounds the attempts that run in parallel.
limit_bursts_per_email = limiter.limit("20 per 5 seconds", key_func=get_email_key)
limit_failures_per_user = limiter.limit("10 per 15 minutes", key_func=get_user_key, deduct_when=is_failed_attempt)
limit_resets_per_address = limiter.limit("20 per hour")
limit_resets_per_email = limiter.limit("5 per hour", key_func=get_email_key)
limit_invitations_per_user = limiter.shared_limit("200 per hour", "invitations", key_func=get_user_key)
