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
        sa.Column("language", sa.Enum("en", "it", name="language"), nullable=False),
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
    op.create_table(
        "one_time_codes",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.Enum("invitation", "password_reset", name="code_purpose"), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["user_profiles.company_id", "user_profiles.id"],
            name=op.f("fk_one_time_codes_user_profiles"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_one_time_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_one_time_codes_code_hash")),
        sa.UniqueConstraint(
            "company_id", "user_id", "purpose", name=op.f("uq_one_time_codes_company_id_user_id_purpose")
        ),
    )
    op.create_table(
        "outgoing_mails",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("code_id", sa.Uuid(), nullable=False),
        sa.Column("unsent_code", sa.Text(), nullable=True),
        sa.Column("status", sa.Enum("pending", "sent", "failed", name="mail_status"), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "code_id"],
            ["one_time_codes.company_id", "one_time_codes.id"],
            name=op.f("fk_outgoing_mails_one_time_codes"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("company_id", "code_id", name=op.f("pk_outgoing_mails")),
    )
    op.create_table(
        "password_reset_requests",
        sa.Column("email", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_password_reset_requests")),
    )


def downgrade() -> None:
    op.drop_table("password_reset_requests")
    op.drop_table("outgoing_mails")
    op.drop_table("one_time_codes")
    op.drop_table("user_sessions")
    op.drop_table("user_profiles")
    op.drop_table("points_of_sale")
    op.drop_table("companies")
    op.execute("DROP TYPE mail_status, code_purpose, language, role")
