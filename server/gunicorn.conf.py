"""Production gunicorn settings. Pass `--bind` and `--workers` on the command line."""

wsgi_app = "salejot.production:app"
worker_class = "gevent"
worker_connections = 10_000
control_socket_disable = True

accesslog = "-"
# Omits the query string and the referrer, because a reset link carries its token there.
access_log_format = '%(t)s "%(m)s %(U)s" %(s)s %(B)s bytes %(M)s ms'
