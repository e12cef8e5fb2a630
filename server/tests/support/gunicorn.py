import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from urllib.request import urlopen

from dev.database import SERVER_DIRECTORY


@contextmanager
def run_gunicorn(database_url, provider_url):
    """Yield the URL of the dev app under `gunicorn.conf.py`, then SIGKILL master and workers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = [f"--bind=fd://{listener.fileno()}", "--log-level=warning"]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, "dev.app:create_dev_app()"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"DATABASE_URL": database_url, "PROVIDER_BASE_URL": provider_url},
            stdout=subprocess.DEVNULL,
            pass_fds=[listener.fileno()],
            start_new_session=True,
        )
    try:
        urlopen(f"{base_url}/health", timeout=60).close()
        yield base_url
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
