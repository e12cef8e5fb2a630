"""Read by `gunicorn` from the working directory. It binds to `PORT` if that is set."""

import os

wsgi_app = "wsgi:app"
# Invalid settings stop the master at start. The app opens no connection before the fork.
preload_app = True

# A plan occupies a thread while it waits for the provider. PLAN_SLOTS (48) must stay below
# `threads`, so that a worker can still answer other requests.
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
threads = 64

# Above the longest provider deadline, so that a deployment lets running plans finish.
graceful_timeout = 110
control_socket_disable = True

# Method, path, status and duration: no IP address, query string or header.
accesslog = "-"
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(M)sms"
