"""Live updates for signed-in apps."""

from uuid import UUID


def notify_feed_updated(company_id: UUID) -> None:
    """Tell the company's connected apps to refetch. Call it after the commit; it never raises."""
