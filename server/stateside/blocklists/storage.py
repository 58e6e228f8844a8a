"""Rule sets in object storage, gzip-compressed and keyed by the SHA-256 hash of their text."""

import gzip
import hashlib

from stateside.blocklists.rules import RuleSet, deserialize_rule_set, serialize_rule_set
from stateside.clients.object_storage import ObjectNotFoundError, StoredObject
from stateside.context import get_clients

CONTENT_TYPE = "application/gzip"
COMPRESSION_LEVEL = 6


def save_rule_set(rule_set: RuleSet) -> str:
    """Store `rule_set` and return its version."""
    content = serialize_rule_set(rule_set)
    version = hashlib.sha256(content).hexdigest()
    compressed = gzip.compress(content, COMPRESSION_LEVEL)
    get_clients().object_storage.put_object(_get_key(version), compressed, CONTENT_TYPE)
    return version


def load_rule_set(version: str) -> RuleSet:
    return deserialize_rule_set(gzip.decompress(_read_version(version)))


def open_version(version: str) -> StoredObject:
    return get_clients().object_storage.open_object(_get_key(version))


def has_version(version: str) -> bool:
    try:
        _read_version(version)
    except ObjectNotFoundError:
        return False
    return True


def delete_version(version: str) -> None:
    get_clients().object_storage.delete_object(_get_key(version))


def _read_version(version: str) -> bytes:
    return b"".join(open_version(version).chunks)


def _get_key(version: str) -> str:
    return f"blocklists/{version}.txt.gz"
