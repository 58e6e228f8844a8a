"""The manifest from which a gateway builds its filter."""

from pydantic import BaseModel, Field

from stateside.blocklists.sources import Category


class BlocklistVersion(BaseModel):
    category: Category
    version: str = Field(description="SHA-256 hash of the uncompressed list, in hexadecimal.")


class BlockedDomain(BaseModel):
    domain: str
    category: Category


class BlocklistManifest(BaseModel):
    lists: list[BlocklistVersion]
    blocked: list[BlockedDomain]
    allowed: list[str] = Field(description="Takes precedence over `lists` and `blocked`.")
