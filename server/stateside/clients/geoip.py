"""Looks addresses up in local MMDB files. No address leaves the process."""

from collections.abc import Sequence
from ipaddress import IPv4Address, IPv6Address
from pathlib import Path
from typing import Any

import maxminddb
from pydantic import AliasChoices, AliasPath, BaseModel, Field


class Location(BaseModel):
    """The fields of the GeoIP2 City, ISP and ASN formats, which DB-IP's files also follow."""

    city: str | None = Field(None, validation_alias=AliasPath("city", "names", "en"))
    country: str | None = Field(None, validation_alias=AliasPath("country", "iso_code"))
    isp: str | None = Field(
        None, validation_alias=AliasChoices("isp", "autonomous_system_organization")
    )


class GeoIpDatabase:
    def __init__(self, paths: Sequence[Path]) -> None:
        self._readers = [maxminddb.open_database(path) for path in paths]

    def locate_address(self, address: IPv4Address | IPv6Address) -> Location:
        merged_record: dict[Any, Any] = {}
        for reader in self._readers:
            # An IPv4-only file raises ValueError for an IPv6 address.
            if address.version <= reader.metadata().ip_version:
                record = reader.get(address)
                merged_record.update(record if isinstance(record, dict) else {})
        return Location.model_validate(merged_record)
