"""Creates the production clients from the settings."""

from stateside.clients.app_store import AppStoreClient
from stateside.clients.breach_source import BreachSource
from stateside.clients.geoip import GeoIpDatabase
from stateside.clients.google_play import GooglePlayClient
from stateside.clients.object_storage import ObjectStorage
from stateside.clients.store import Store, StoreClient
from stateside.config import Settings
from stateside.context import Clients


def create_clients(settings: Settings) -> Clients:
    return Clients(
        stores=_create_store_clients(settings),
        object_storage=ObjectStorage(
            endpoint_url=settings.s3_endpoint_url,
            region=settings.s3_region,
            bucket=settings.s3_bucket,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        ),
        breach_source=_create_breach_source(settings),
        geoip=GeoIpDatabase(settings.geoip_database_files),
    )


def _create_store_clients(settings: Settings) -> dict[Store, StoreClient]:
    clients: dict[Store, StoreClient] = {}
    if settings.app_store:
        clients[Store.APP_STORE] = AppStoreClient(settings.app_store)
    if settings.google_play:
        clients[Store.GOOGLE_PLAY] = GooglePlayClient(
            settings.google_play, push_audience=f"{settings.public_url}/webhooks/google-play"
        )
    return clients


def _create_breach_source(settings: Settings) -> BreachSource | None:
    if settings.breach_api_key is None:
        return None
    return BreachSource(
        base_url=settings.breach_api_url, api_key=settings.breach_api_key.get_secret_value()
    )
