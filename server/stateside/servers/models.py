"""A VPN server, which runs one gateway agent."""

from datetime import datetime, timedelta
from ipaddress import IPv4Address, IPv6Address

from sqlalchemy.dialects.postgresql import ARRAY, INET
from sqlalchemy.orm import Mapped, mapped_column

from stateside.clock import get_now
from stateside.extensions import Base, UuidPrimaryKey

# At expiry the server is listed as offline. An agent sends a heartbeat every 15 s.
HEARTBEAT_TIMEOUT = timedelta(seconds=45)


class Server(Base):
    __tablename__ = "servers"

    id: Mapped[UuidPrimaryKey]
    city: Mapped[str]
    country: Mapped[str] = mapped_column(default="US")
    # An address rather than a name, because a phone under the kill switch cannot resolve names.
    host: Mapped[IPv4Address | IPv6Address] = mapped_column(INET)
    port: Mapped[int]
    fallback_port: Mapped[int]
    public_key: Mapped[str] = mapped_column(unique=True)
    isp: Mapped[str | None]
    # The source addresses of the server's outbound traffic, `host` included.
    exit_addresses: Mapped[list[IPv4Address | IPv6Address]] = mapped_column(ARRAY(INET))
    token_hash: Mapped[str] = mapped_column(unique=True)
    is_draining: Mapped[bool] = mapped_column(default=False)
    load_pct: Mapped[int] = mapped_column(default=0)
    last_heartbeat_at: Mapped[datetime | None]

    @property
    def online(self) -> bool:
        if self.last_heartbeat_at is None:
            return False
        return get_now() - self.last_heartbeat_at < HEARTBEAT_TIMEOUT
