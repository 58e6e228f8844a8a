"""Request and response bodies of /gateway."""

from pydantic import BaseModel, Field

from stateside.wireguard import PublicKey

MAX_FILTER_KEY_COUNT = 50


class PeerFilter(BaseModel):
    public_key: list[PublicKey] = Field(max_length=MAX_FILTER_KEY_COUNT)


class Peer(BaseModel):
    public_key: str
    assigned_ip: str


class PeerList(BaseModel):
    peers: list[Peer]


class Heartbeat(BaseModel):
    load_pct: int = Field(ge=0, le=100, strict=True)
