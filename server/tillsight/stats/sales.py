"""Sales split into receipts, invoices and delivery notes."""

from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple

from tillsight.schemas import Schema
from tillsight.stats.buckets import BucketDates, Granularity, add_buckets, choose_granularity, read_buckets
from tillsight.stats.formulas import calculate_delta_percent, calculate_share
from tillsight.stats.intraday import build_intraday_comparison, find_cutoff, read_intraday_totals
from tillsight.stats.rollups.sums import Amounts, DocumentSums
from tillsight.stats.schemas import (
    Coverage,
    IntradayComparison,
    PeriodQuery,
    PeriodResponse,
    get_period_response_fields,
)
from tillsight.stats.scope import StatsScope
from tillsight.stats.shop_status import build_coverage, load_statuses_if_running


class SalesDocType(StrEnum):
    receipt = "receipt"
    invoice = "invoice"
    delivery_note = "delivery_note"


class SalesFigures(Schema):
    """`intraday_revenue_delta_percent` is the same-hour delta; it is null without an `intraday_comparison`."""

    document_count: int
    revenue: Decimal
    share_percent: Decimal | None
    previous_document_count: int
    previous_revenue: Decimal
    previous_share_percent: Decimal | None
    document_count_delta_percent: Decimal | None
    revenue_delta_percent: Decimal | None
    intraday_revenue_delta_percent: Decimal | None


class SalesRow(SalesFigures):
    doc_type: SalesDocType


class SalesBucket(BucketDates):
    receipt_revenue: Decimal
    invoice_revenue: Decimal
    delivery_note_revenue: Decimal
    revenue: Decimal
    previous_revenue: Decimal
    revenue_delta_percent: Decimal | None


class SalesResponse(PeriodResponse):
    totals: SalesFigures
    rows: list[SalesRow]
    intraday_comparison: IntradayComparison | None
    coverage: Coverage | None
    granularity: Granularity
    buckets: list[SalesBucket]


class SalesPart(NamedTuple):
    document_count: int
    revenue: Decimal


def build_sales(scope: StatsScope, query: PeriodQuery) -> SalesResponse:
    periods = query.resolve_periods(scope.today)
    granularity = choose_granularity(query.preset, periods)
    buckets = read_buckets(DocumentSums, scope, periods, granularity)
    totals = add_buckets(DocumentSums, buckets)

    statuses = load_statuses_if_running(scope, "sale_docs", periods.current)
    intraday_totals = intraday_comparison = None
    if cutoff := find_cutoff(periods, statuses):
        intraday_totals = read_intraday_totals(DocumentSums, scope, cutoff, totals)
        intraday_amounts = (Amounts(sums.revenue, sums.cost) for sums in intraday_totals)
        intraday_comparison = build_intraday_comparison(cutoff, *intraday_amounts)

    return SalesResponse(
        **get_period_response_fields(scope, periods),
        totals=build_figures(None, totals, intraday_totals),
        rows=[
            SalesRow(**dict(build_figures(doc_type, totals, intraday_totals)), doc_type=doc_type)
            for doc_type in SalesDocType
        ],
        intraday_comparison=intraday_comparison,
        coverage=build_coverage(scope, statuses),
        granularity=granularity,
        buckets=[
            SalesBucket(
                **bucket.get_dates(),
                receipt_revenue=bucket.current.receipt_revenue,
                invoice_revenue=bucket.current.invoice_revenue,
                delivery_note_revenue=bucket.current.delivery_note_revenue,
                revenue=bucket.current.revenue,
                previous_revenue=bucket.previous.revenue,
                revenue_delta_percent=calculate_delta_percent(bucket.current.revenue, bucket.previous.revenue),
            )
            for bucket in buckets
        ],
    )


def build_figures(
    doc_type: SalesDocType | None, totals: list[DocumentSums], intraday_totals: list[DocumentSums] | None
) -> SalesFigures:
    """Compare the current and previous `totals` for `doc_type`, or for all documents when it is None."""
    current, previous = (get_part(sums, doc_type) for sums in totals)
    current_revenue, previous_revenue = (sums.revenue for sums in totals)
    intraday_delta = None
    if intraday_totals:
        intraday_delta = calculate_delta_percent(*(get_part(sums, doc_type).revenue for sums in intraday_totals))
    return SalesFigures(
        document_count=current.document_count,
        revenue=current.revenue,
        share_percent=calculate_share(current.revenue, current_revenue),
        previous_document_count=previous.document_count,
        previous_revenue=previous.revenue,
        previous_share_percent=calculate_share(previous.revenue, previous_revenue),
        document_count_delta_percent=calculate_delta_percent(current.document_count, previous.document_count),
        revenue_delta_percent=calculate_delta_percent(current.revenue, previous.revenue),
        intraday_revenue_delta_percent=intraday_delta,
    )


def get_part(sums: DocumentSums, doc_type: SalesDocType | None) -> SalesPart:
    match doc_type:
        case SalesDocType.receipt:
            return SalesPart(sums.receipt_count, sums.receipt_revenue)
        case SalesDocType.invoice:
            return SalesPart(sums.invoice_count, sums.invoice_revenue)
        case SalesDocType.delivery_note:
            return SalesPart(sums.delivery_note_count, sums.delivery_note_revenue)
        case None:
            return SalesPart(sums.receipt_count + sums.invoice_count + sums.delivery_note_count, sums.revenue)
