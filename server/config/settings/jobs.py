from config.settings.base import DATABASES, get_required_variable

REDIS_URL = get_required_variable("REDIS_URL")
# Installations that share a Redis server are separated by their database name.
REDIS_PREFIX = f"{DATABASES['default']['NAME']}:"
# A frozen Redis must not block a request.
REDIS_TIMEOUTS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}

# Scans read their schedule from PostgreSQL, so beat needs no state file.
CELERY_BEAT_SCHEDULER = "celery.beat.Scheduler"
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_TIMEOUTS, "global_keyprefix": REDIS_PREFIX, "max_retries": 0}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# By default Celery reconnects for each task, which costs more than sending a reminder.
CELERY_DB_REUSE_MAX = 1000
CELERY_TASK_DEFAULT_QUEUE = "short"
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
# Slow tasks have their own queues: none delays a reminder, and no transcription delays an invoice.
CELERY_TASK_ROUTES = {
    "enquadre.account_data.tasks.*": {"queue": "long"},
    "enquadre.calendar_sync.tasks.*": {"queue": "integrations"},
    "enquadre.invoices.tasks.*": {"queue": "integrations"},
    "enquadre.recordings.tasks.*": {"queue": "long"},
}
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_TIMEOUTS}], "prefix": REDIS_PREFIX},
    }
}
