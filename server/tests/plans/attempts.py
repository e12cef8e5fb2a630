from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from tests.support.client import get_error
from tests.support.polling import wait_until


@contextmanager
def keep_attempt_running(client, provider, key=None):
    with ThreadPoolExecutor() as executor, provider.hold_replies():
        executor.submit(client.create_plan, key)
        wait_until(lambda: provider.requests)
        yield


def create_failed_attempt(client, provider, key=None):
    provider.status = 500
    assert get_error(client.create_plan(key)) == (503, "provider_unavailable")
    provider.status = 200
