"""Create the feed tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "feed_imports",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("status", sa.Enum("pending", "succeeded", "failed", name="import_status"), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("extracted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dry_run", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("file_format", sa.JSON(), nullable=False),
        sa.Column("datasets", sa.JSON(), nullable=False),
        sa.Column("errors", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_feed_imports_companies")),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_feed_imports")),
    )
    op.create_index(op.f("ix_feed_imports_company_id_received_at"), "feed_imports", ["company_id", "received_at"])
    op.create_index(
        "ix_feed_imports_pending",
        "feed_imports",
        ["company_id", "sequence_number"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "feed_upload_chunks",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("dataset", sa.Text(), nullable=False),
        sa.Column("chunk_index", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "import_id"],
            ["feed_imports.company_id", "feed_imports.id"],
            name=op.f("fk_feed_upload_chunks_feed_imports"),
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "import_id", "dataset", "chunk_index", name=op.f("pk_feed_upload_chunks")
        ),
    )
    op.create_table(
        "flyer_partitions",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("dataset", sa.Text(), nullable=False),
        sa.Column("flyer_id", sa.Text(), nullable=False),
        sa.Column("extracted_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "dataset", "flyer_id", name=op.f("pk_flyer_partitions")),
    )
    op.create_table(
        "feed_partitions",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("dataset", sa.Text(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("group_code", sa.Text(), server_default="", nullable=False),
        sa.Column("extracted_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint(
            "company_id", "dataset", "pos_id", "date", "group_code", name=op.f("pk_feed_partitions")
        ),
    )
    op.create_table(
        "flyer_sales",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("flyer_id", sa.Text(), nullable=False),
        sa.Column("group_code", sa.Text(), nullable=False),
        sa.Column("group_name", sa.Text(), nullable=True),
        sa.Column("revenue", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("cost", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("qty", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "pos_id", "date", "flyer_id", "group_code", name=op.f("pk_flyer_sales")),
    )
    op.create_table(
        "flyers",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("flyer_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("start", sa.Date(), nullable=False),
        sa.Column("end", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "flyer_id", name=op.f("pk_flyers")),
    )
    op.create_table(
        "guarantees",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("guarantee_id", sa.Text(), nullable=False),
        sa.Column("operator_code", sa.Text(), nullable=False),
        sa.Column("operator_name", sa.Text(), nullable=True),
        sa.Column("value", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "pos_id", "date", "guarantee_id", name=op.f("pk_guarantees")),
    )
    op.create_table(
        "inventory_counts",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("group_code", sa.Text(), nullable=False),
        sa.Column("group_name", sa.Text(), nullable=True),
        sa.Column("counted_qty", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("book_qty", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "pos_id", "date", "group_code", name=op.f("pk_inventory_counts")),
    )
    op.create_table(
        "level_sales",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("level1_code", sa.Text(), nullable=False),
        sa.Column("level2_code", sa.Text(), nullable=False),
        sa.Column("level1_name", sa.Text(), nullable=True),
        sa.Column("level2_name", sa.Text(), nullable=True),
        sa.Column("revenue", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("cost", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("qty", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.PrimaryKeyConstraint(
            "company_id", "pos_id", "date", "level1_code", "level2_code", name=op.f("pk_level_sales")
        ),
    )
    op.create_table(
        "sale_docs",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "doc_type",
            sa.Enum("receipt", "invoice", "invoice_with_receipt", "delivery_note", name="doc_type"),
            nullable=False,
        ),
        sa.Column("desk_code", sa.Text(), nullable=False),
        sa.Column("hour", sa.SmallInteger(), nullable=False),
        sa.Column("operator_code", sa.Text(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("revenue", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("cost", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.PrimaryKeyConstraint(
            "company_id", "pos_id", "date", "doc_type", "desk_code", "hour", "operator_code", name=op.f("pk_sale_docs")
        ),
    )
    op.create_table(
        "stock_months",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("group_code", sa.Text(), nullable=False),
        sa.Column("brand_code", sa.Text(), nullable=False),
        sa.Column("group_name", sa.Text(), nullable=True),
        sa.Column("brand_name", sa.Text(), nullable=True),
        sa.Column("stock_value", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("stock_qty", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("avg_stock_value", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("purchased_value", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("sold_value", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.PrimaryKeyConstraint(
            "company_id", "pos_id", "month", "group_code", "brand_code", name=op.f("pk_stock_months")
        ),
    )
    op.create_table(
        "working_days",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("open", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "pos_id", "date", name=op.f("pk_working_days")),
    )


def downgrade() -> None:
    op.drop_table("working_days")
    op.drop_table("stock_months")
    op.drop_table("sale_docs")
    op.drop_table("level_sales")
    op.drop_table("inventory_counts")
    op.drop_table("guarantees")
    op.drop_table("flyers")
    op.drop_table("flyer_sales")
    op.drop_table("feed_partitions")
    op.drop_table("flyer_partitions")
    op.drop_table("feed_upload_chunks")
    op.drop_table("feed_imports")
    op.execute("DROP TYPE doc_type, import_status")
