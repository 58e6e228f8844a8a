"""The response body of /network/info."""

from uuid import UUID

from pydantic import BaseModel, Field, IPvAnyAddress


class NetworkInfo(BaseModel):
    ip_address: IPvAnyAddress
    city: str | None
    country: str | None
    isp: str | None
    server_id: UUID | None = Field(description="Set only if `ip_address` is one of our gateways.")
