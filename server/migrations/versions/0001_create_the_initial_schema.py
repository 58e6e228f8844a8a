"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

# 10.64.1.0 to 10.127.255.254, as integers.
ADDRESS_SEQUENCE = sa.Sequence(
    "device_address_sequence", minvalue=171966720, maxvalue=176160766, cycle=True
)


def upgrade() -> None:
    op.execute(sa.schema.CreateSequence(ADDRESS_SEQUENCE))
    op.create_table(
        "blocklist_downloads",
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("version", sa.Text(), nullable=False),
        sa.Column("etag", sa.Text(), nullable=True),
        sa.Column("last_modified", sa.Text(), nullable=True),
        sa.Column("domain_count", sa.Integer(), nullable=False),
        sa.Column("skipped_line_count", sa.Integer(), nullable=False),
        sa.Column("checked_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("url", name=op.f("pk_blocklist_downloads")),
    )
    op.create_table(
        "domain_overrides",
        sa.Column("domain", sa.Text(), nullable=False),
        sa.Column(
            "blocked_category",
            sa.Enum(
                "ads",
                "trackers",
                "phishing",
                "adult",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("domain", name=op.f("pk_domain_overrides")),
    )
    op.create_table(
        "known_breaches",
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("source_id", name=op.f("pk_known_breaches")),
    )
    op.create_table(
        "published_blocklists",
        sa.Column(
            "category",
            sa.Enum(
                "ads",
                "trackers",
                "phishing",
                "adult",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("category", name=op.f("pk_published_blocklists")),
    )
    op.create_table(
        "servers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("host", postgresql.INET(), nullable=False),
        sa.Column("port", sa.Integer(), nullable=False),
        sa.Column("fallback_port", sa.Integer(), nullable=False),
        sa.Column("public_key", sa.Text(), nullable=False),
        sa.Column("isp", sa.Text(), nullable=True),
        sa.Column("exit_addresses", postgresql.ARRAY(postgresql.INET()), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("is_draining", sa.Boolean(), nullable=False),
        sa.Column("load_pct", sa.Integer(), nullable=False),
        sa.Column("last_heartbeat_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_servers")),
        sa.UniqueConstraint("public_key", name=op.f("uq_servers_public_key")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_servers_token_hash")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "es",
                "fr",
                "de",
                "it",
                "pt",
                "ja",
                "zh",
                "ko",
                "ar",
                "ru",
                "hi",
                "nl",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_editor", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "breach_checks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("checked_at", sa.Date(), nullable=False),
        sa.Column("breaches", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("watch", sa.Boolean(), nullable=False),
        sa.Column(
            "recheck_state",
            sa.Enum(
                "idle", "queued", "requested", name="recheckstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("recheck_requested_on", sa.Date(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_breach_checks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_breach_checks")),
        sa.UniqueConstraint(
            "user_id", "email_hash", name=op.f("uq_breach_checks_user_id_email_hash")
        ),
    )
    op.create_index(
        "ix_breach_checks_recheck_queue",
        "breach_checks",
        ["recheck_state", "recheck_requested_on"],
        unique=False,
    )
    op.create_table(
        "breach_quotas",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("check_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_breach_quotas_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_breach_quotas")),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("android", "ios", name="platform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("wg_public_key", sa.Text(), nullable=False),
        sa.Column("assigned_ip", postgresql.INET(), nullable=False),
        sa.Column("last_seen_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("assigned_ip", name=op.f("uq_devices_assigned_ip")),
        sa.UniqueConstraint("wg_public_key", name=op.f("uq_devices_wg_public_key")),
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body_md", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("news", "tip", "guide", name="postcategory", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "es",
                "fr",
                "de",
                "it",
                "pt",
                "ja",
                "zh",
                "ko",
                "ar",
                "ru",
                "hi",
                "nl",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("original_id", sa.Uuid(), nullable=True),
        sa.Column("cover_id", sa.Uuid(), nullable=True),
        sa.Column("cover_url", sa.Text(), nullable=True),
        sa.Column("published", sa.Boolean(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_posts_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["original_id"], ["posts.id"], name=op.f("fk_posts_original_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("original_id", "language", name=op.f("uq_posts_original_id_language")),
    )
    op.create_index(op.f("ix_posts_author_id"), "posts", ["author_id"], unique=False)
    op.create_index(
        "ix_posts_category_feed",
        "posts",
        ["category", "published_at", "id"],
        unique=False,
        postgresql_where="published",
    )
    op.create_index(op.f("ix_posts_cover_id"), "posts", ["cover_id"], unique=False)
    op.create_index(op.f("ix_posts_created_at"), "posts", ["created_at"], unique=False)
    op.create_index(
        "ix_posts_feed", "posts", ["published_at", "id"], unique=False, postgresql_where="published"
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum(
                "app_store",
                "google_play",
                "complimentary",
                name="store",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=True),
        sa.Column(
            "plan",
            sa.Enum("monthly", "yearly", name="plan", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "past_due",
                "canceled",
                "expired",
                name="subscriptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("current_period_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancel_at_period_end", sa.Boolean(), nullable=False),
        sa.Column("store_grace_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("last_sync_date", sa.Date(), nullable=False),
        sa.Column("alerted_access_end", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store", "provider_ref", name=op.f("uq_subscriptions_store_provider_ref")
        ),
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_on", sa.Date(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_alerts_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(op.f("ix_alerts_device_id"), "alerts", ["device_id"], unique=False)
    op.create_index(op.f("ix_alerts_user_id"), "alerts", ["user_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("refresh_token_id", sa.Uuid(), nullable=False),
        sa.Column("previous_refresh_token_id", sa.Uuid(), nullable=True),
        sa.Column("expiry_date", sa.Date(), nullable=False),
        sa.Column(
            "revocation_reason",
            sa.Enum(
                "session_expired",
                "device_removed",
                "password_changed",
                "account_deleted",
                name="signoutreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_auth_sessions_device_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_device_id"), "auth_sessions", ["device_id"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "push_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_push_tokens_device_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("device_id", name=op.f("uq_push_tokens_device_id")),
    )


def downgrade() -> None:
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_device_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_alerts_user_id"), table_name="alerts")
    op.drop_index(op.f("ix_alerts_device_id"), table_name="alerts")
    op.drop_table("alerts")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index("ix_posts_feed", table_name="posts", postgresql_where="published")
    op.drop_index(op.f("ix_posts_created_at"), table_name="posts")
    op.drop_index(op.f("ix_posts_cover_id"), table_name="posts")
    op.drop_index("ix_posts_category_feed", table_name="posts", postgresql_where="published")
    op.drop_index(op.f("ix_posts_author_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_table("breach_quotas")
    op.drop_index("ix_breach_checks_recheck_queue", table_name="breach_checks")
    op.drop_table("breach_checks")
    op.drop_table("users")
    op.drop_table("servers")
    op.drop_table("published_blocklists")
    op.drop_table("known_breaches")
    op.drop_table("domain_overrides")
    op.drop_table("blocklist_downloads")
    op.execute(sa.schema.DropSequence(ADDRESS_SEQUENCE))
