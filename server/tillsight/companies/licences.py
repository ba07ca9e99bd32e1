"""The licence check."""

from datetime import datetime

from tillsight.companies.models import Company
from tillsight.errors import ApiError


def require_active_licence(company: Company, now: datetime) -> None:
    if not company.has_active_licence(now):
        raise ApiError(403, "LICENCE_EXPIRED", "The company's licence is missing or expired.")
