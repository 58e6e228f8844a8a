"""The server list's response, and the operator's input for a new server."""

from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, IPvAnyAddress

from stateside.fields import Name, ResponseModel
from stateside.wireguard import PublicKey

DEFAULT_PORT = 51820
DEFAULT_FALLBACK_PORT = 443

Port = Annotated[int, Field(ge=1, le=65535)]


class NewServer(BaseModel):
    city: Name
    host: IPvAnyAddress
    public_key: PublicKey
    port: Port = DEFAULT_PORT
    fallback_port: Port = DEFAULT_FALLBACK_PORT
    isp: Name | None = None
    exit_addresses: list[IPvAnyAddress] = []


class ServerResponse(ResponseModel):
    id: UUID
    city: str
    country: str
    host: IPvAnyAddress
    port: int
    fallback_port: int
    public_key: str
    load_pct: int
    online: bool


class ServerList(ResponseModel):
    servers: list[ServerResponse]
