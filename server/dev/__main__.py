import argparse
import os

from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.database import create_temporary_database


def run_server() -> None:
    """Serve on loopback until SIGINT."""
    port = int(os.environ.get("PORT") or 5055)
    server = make_server("127.0.0.1", port, create_dev_app(), threaded=True)
    print(f"Ironsage server: http://127.0.0.1:{server.port}", flush=True)
    server.serve_forever()


parser = argparse.ArgumentParser(prog="python -m dev", description="Run the development server.")
parser.add_argument(
    "--temporary-database", action="store_true", help="use a new database and drop it on SIGINT"
)
if parser.parse_args().temporary_database:
    with create_temporary_database() as database_url:
        os.environ["DATABASE_URL"] = database_url
        run_server()
else:
    run_server()
