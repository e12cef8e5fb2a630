import logging

# Below ERROR these log request bodies, or URLs that contain a purchase token.
HTTP_CLIENT_LOGGERS = ("openai", "httpx2", "httpcore2", "urllib3", "google.auth")


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")
    for name in HTTP_CLIENT_LOGGERS:
        logging.getLogger(name).setLevel(logging.ERROR)
