"""Create companies and accounts"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("licence_expires", sa.Date(), nullable=True),
        sa.Column("feed_last_sync", sa.DateTime(timezone=True), nullable=True),
        sa.Column("feed_key_hash", sa.Text(), nullable=True),
        sa.Column("feed_key_created_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
        sa.UniqueConstraint("feed_key_hash", name=op.f("uq_companies_feed_key_hash")),
    )
    op.create_table(
        "points_of_sale",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("archived_on", sa.Date(), nullable=True),
        sa.Column("last_sync", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_points_of_sale_companies")),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_points_of_sale")),
        sa.UniqueConstraint("company_id", "code", name=op.f("uq_points_of_sale_company_id_code")),
    )
    op.create_table(
        "user_profiles",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("role", sa.Enum("admin", "manager", name="role"), nullable=False),
        sa.Column("allowed_pos", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("disabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_user_profiles_companies")),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_user_profiles")),
        sa.UniqueConstraint("email", name=op.f("uq_user_profiles_email")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["user_profiles.company_id", "user_profiles.id"],
            name=op.f("fk_user_sessions_user_profiles"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_user_sessions")),
    )


def downgrade() -> None:
    op.drop_table("user_sessions")
    op.drop_table("user_profiles")
    op.drop_table("points_of_sale")
    op.drop_table("companies")
