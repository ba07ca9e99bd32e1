"""Creates the demo companies and imports their data through the feed."""

from datetime import date, datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from zoneinfo import ZoneInfo

from sqlalchemy import text

from dev.demo import accounts
from dev.demo.chain_feed import generate_chain_feed
from dev.demo.feed_files import FeedFiles
from dev.demo.stress_feed import generate_stress_feed
from tillsight.clock import get_now
from tillsight.companies.models import Company
from tillsight.database import db
from tillsight.feed.importer import import_directory
from tillsight.feed.models import ImportStatus

# The store management system extracts its data at this minute of every hour.
EXTRACTION_MINUTE = 2


def load_demo_data() -> None:
    """Create what is missing, and bring the licences and the sales up to the current hour."""
    now = get_now().astimezone(ZoneInfo(accounts.TIME_ZONE))
    today = now.date()
    extracted_at = min(now, now.replace(minute=EXTRACTION_MINUTE, second=0, microsecond=0))

    chain_company = accounts.ensure_chain_company()
    stress_company = accounts.ensure_stress_company()
    empty_company = accounts.ensure_small_company("Bottega Nuova", accounts.EMAILS["empty"])
    expired_company = accounts.ensure_small_company("Alimentari del Ponte", accounts.EMAILS["expired"])
    for company in (chain_company, stress_company, empty_company):
        company.licence_expires = date(today.year + 1, 12, 31)
    expired_company.licence_expires = today - timedelta(days=1)
    db.session.commit()

    if chain_company.feed_last_sync is None:
        import_files(chain_company, create_invalid_feed(today), extracted_at, ImportStatus.failed)
    import_files(chain_company, generate_chain_feed(get_first_month(chain_company, today), now), extracted_at)
    import_files(stress_company, generate_stress_feed(now), extracted_at)
    # Autovacuum would update the planner's statistics only after a minute.
    db.session.execute(text("ANALYZE"))
    db.session.commit()


def get_first_month(company: Company, today: date) -> date:
    """Return the first month that is not yet complete in the database."""
    if company.feed_last_sync is None:
        return date(today.year - 2, 1, 1)
    return min(today, company.get_business_date(company.feed_last_sync)).replace(day=1)


def create_invalid_feed(today: date) -> FeedFiles:
    """Return an upload with an unknown shop and an invalid hour, so that Admin has a failed import to show."""
    files = FeedFiles()
    files.add_row("sale_docs", "POR", today, "receipt", "1", 9, "101", 41, "362.10", "251.40")
    files.add_row("sale_docs", "CEN", today, "receipt", "1", 25, "101", 38, "340.55", "236.02")
    return files


def import_files(
    company: Company, files: FeedFiles, extracted_at: datetime, expected_status: ImportStatus = ImportStatus.succeeded
) -> None:
    with TemporaryDirectory() as directory:
        files.write_directory(Path(directory))
        result = import_directory(company.id, directory, extracted_at)
    if result.status != expected_status:
        raise RuntimeError(f"The demo import for {company.name} has status={result.status}: {result.errors[:5]}")
