"""Sends requests at the same time."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

# At expiry the waiting threads raise BrokenBarrierError.
BARRIER_TIMEOUT_SECONDS = 60


def send_concurrently(app, request_count, send_request):
    """Call `send_request(client)` on `request_count` threads, and return the responses."""
    barrier = Barrier(request_count, timeout=BARRIER_TIMEOUT_SECONDS)

    def send_when_all_are_ready(_index):
        barrier.wait()
        return send_request(app.test_client())

    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(send_when_all_are_ready, range(request_count)))
