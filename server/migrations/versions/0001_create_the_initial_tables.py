"""Create the initial tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("APP_STORE", "GOOGLE_PLAY", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "product_id",
            sa.Enum("MONTHLY", "YEARLY", name="productid", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "TRIAL",
                "ACTIVE",
                "GRACE",
                "PENDING",
                "EXPIRED",
                "REVOKED",
                name="subscriptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint("store", "reference", name=op.f("uq_subscriptions_store_reference")),
    )
    op.create_table(
        "installs",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("free_workouts_used", sa.Integer(), nullable=False),
        sa.Column("subscription_id", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["subscription_id"], ["subscriptions.id"], name=op.f("fk_installs_subscription_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_installs")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_installs_token_hash")),
    )
    op.create_table(
        "plan_attempts",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("install_id", sa.BigInteger(), nullable=False),
        sa.Column("subscription_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "PENDING", "SUCCEEDED", "FAILED", name="attemptstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("ip_hash", sa.Text(), nullable=True),
        sa.Column("draft", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["install_id"], ["installs.id"], name=op.f("fk_plan_attempts_install_id")
        ),
        sa.ForeignKeyConstraint(
            ["subscription_id"], ["subscriptions.id"], name=op.f("fk_plan_attempts_subscription_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_attempts")),
    )
    op.create_index(
        op.f("ix_plan_attempts_created_at"), "plan_attempts", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_plan_attempts_install_id_idempotency_key"),
        "plan_attempts",
        ["install_id", "idempotency_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_plan_attempts_subscription_id_created_at"),
        "plan_attempts",
        ["subscription_id", "created_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_plan_attempts_subscription_id_created_at"), table_name="plan_attempts")
    op.drop_index(op.f("ix_plan_attempts_install_id_idempotency_key"), table_name="plan_attempts")
    op.drop_index(op.f("ix_plan_attempts_created_at"), table_name="plan_attempts")
    op.drop_table("plan_attempts")
    op.drop_table("installs")
    op.drop_table("subscriptions")
