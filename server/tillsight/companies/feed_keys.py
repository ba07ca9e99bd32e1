"""The key with which a company's store management system uploads."""

from tillsight.clock import get_now
from tillsight.companies.models import Company
from tillsight.secret_codes import generate_feed_key, hash_secret


def replace_feed_key(company: Company) -> str:
    """Return the new key. The previous key stops working when the caller commits."""
    feed_key = generate_feed_key()
    company.feed_key_hash = hash_secret(feed_key)
    company.feed_key_created_at = get_now()
    return feed_key
