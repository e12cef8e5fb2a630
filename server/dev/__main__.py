import os

from werkzeug.serving import make_server

from dev.app import create_dev_app

port = int(os.environ.get("PORT") or 5055)
server = make_server("127.0.0.1", port, create_dev_app(), threaded=True)
print(f"Ironsage server: http://127.0.0.1:{server.port}", flush=True)
server.serve_forever()
