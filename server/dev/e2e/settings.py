"""Dev settings on their own database, Redis prefix and file storage, for the browser tests."""

from dev.environment import set_default_variables

set_default_variables(database_suffix="_e2e")

from dev.settings import *

# The exported browser preview of the app.
WHITENOISE_ROOT = BASE_DIR.parent / "dev" / "dist"
WHITENOISE_INDEX_FILE = True

MEDIA_ROOT = str(BASE_DIR / "var" / "e2e-media")
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
