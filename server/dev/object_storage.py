"""A local S3 server (moto) for development and tests."""

import logging
import mimetypes
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import boto3
from moto.server import ThreadedMotoServer

REGION = "us-east-1"
BUCKET = "stateside"
ACCESS_KEY_ID = "local"
SECRET_ACCESS_KEY = "local"


@contextmanager
def run_object_storage(snapshot_directory: Path | None = None) -> Iterator[dict[str, str]]:
    """Serve one bucket on a free loopback port, and yield the settings that point to it.

    moto keeps objects in memory. With `snapshot_directory`, they are saved there on exit and
    restored on the next start, so that they last as long as the rows that refer to them.
    """
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    endpoint_url = f"http://{host}:{port}"
    bucket = boto3.resource(
        "s3",
        endpoint_url=endpoint_url,
        region_name=REGION,
        aws_access_key_id=ACCESS_KEY_ID,
        aws_secret_access_key=SECRET_ACCESS_KEY,
    ).create_bucket(Bucket=BUCKET)
    if snapshot_directory:
        _restore_objects(bucket, snapshot_directory)
    try:
        yield {
            "S3_ENDPOINT_URL": endpoint_url,
            "S3_REGION": REGION,
            "S3_BUCKET": BUCKET,
            "S3_ACCESS_KEY_ID": ACCESS_KEY_ID,
            "S3_SECRET_ACCESS_KEY": SECRET_ACCESS_KEY,
        }
    finally:
        if snapshot_directory:
            _save_objects(bucket, snapshot_directory)
        server.stop()


def _restore_objects(bucket: Any, snapshot_directory: Path) -> None:
    snapshot_directory.mkdir(parents=True, exist_ok=True)
    for path in snapshot_directory.rglob("*"):
        if path.is_file():
            content_type, _encoding = mimetypes.guess_type(path)
            bucket.put_object(
                Key=path.relative_to(snapshot_directory).as_posix(),
                Body=path.read_bytes(),
                ContentType=content_type or "application/octet-stream",
            )


def _save_objects(bucket: Any, snapshot_directory: Path) -> None:
    shutil.rmtree(snapshot_directory)
    for summary in bucket.objects.all():
        path = snapshot_directory / summary.key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(summary.get()["Body"].read())
