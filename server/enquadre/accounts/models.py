import uuid
from datetime import date, datetime, time, timedelta
from typing import ClassVar
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from enquadre.core.encryption import EncryptedTextField

DELETION_GRACE_PERIOD = timedelta(days=14)
MAX_PASSWORD_LENGTH = 256


class AccountManager(BaseUserManager["Account"]):
    def get_by_natural_key(self, username: str | None) -> "Account":
        return self.get(owner_email=str(username).lower())

    def create_superuser(self, owner_email: str, name: str, password: str | None = None) -> "Account":
        """Create an operator for `manage.py createsuperuser`. It has no subscription, so no app access."""
        return self.create(
            owner_email=owner_email.lower(),
            name=name,
            password=make_password(password),
            is_staff=True,
            subscription_active=False,
        )


class Account(AbstractBaseUser):
    """One psychologist's practice and login."""

    class Plan(models.TextChoices):
        BASIC = "basic"
        PERFORMANCE = "performance"

    class Language(models.TextChoices):
        PORTUGUESE = "pt-BR"
        ENGLISH = "en"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    owner_email = models.EmailField(unique=True)
    name = models.CharField(max_length=120)
    reg_number = models.CharField(max_length=20, blank=True)
    cpf = EncryptedTextField(blank=True)
    plan = models.CharField(max_length=20, choices=Plan, default=Plan.BASIC)
    subscription_active = models.BooleanField(default=True)
    calendar_linked = models.BooleanField(default=False)
    time_zone = models.CharField(max_length=64, default="America/Sao_Paulo")
    # The language of everything the server writes: messages, link pages, PDFs and notifications.
    language = models.CharField(max_length=5, choices=Language, default=Language.PORTUGUESE)
    deletion_requested_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    # An operator, who can sign in to the admin. Django requires the name.
    is_staff = models.BooleanField(default=False)

    objects: ClassVar[AccountManager] = AccountManager()

    USERNAME_FIELD = "owner_email"
    EMAIL_FIELD = "owner_email"
    REQUIRED_FIELDS = ["name"]

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(owner_email=Lower("owner_email")), name="lowercase_email"
            )
        ]

    @property
    def tzinfo(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def purge_at(self) -> datetime | None:
        """When a requested deletion can no longer be cancelled."""
        return self.deletion_requested_at + DELETION_GRACE_PERIOD if self.deletion_requested_at else None

    @property
    def is_active(self) -> bool:  # type: ignore[override]
        """False once the purge may be under way. Django then refuses every password, token and session."""
        return self.purge_at is None or timezone.now() < self.purge_at

    def convert_to_local_time(self, instant: datetime) -> datetime:
        return instant.astimezone(self.tzinfo)

    def convert_to_local_date(self, instant: datetime) -> date:
        return self.convert_to_local_time(instant).date()

    def get_current_date(self) -> date:
        return self.convert_to_local_date(timezone.now())

    def get_day_start(self, day: date) -> datetime:
        return datetime.combine(day, time.min, self.tzinfo)

    def has_perm(self, perm: str, obj: object = None) -> bool:
        return self.is_staff

    def has_module_perms(self, app_label: str) -> bool:
        return self.is_staff


class DeviceToken(models.Model):
    """A sign-in on one device. DRF's `TokenAuthentication` requires the names `key` and `user`."""

    key = models.CharField(primary_key=True, max_length=64, help_text="SHA-256 of the secret token.")
    user = models.ForeignKey(Account, on_delete=models.CASCADE, related_name="device_tokens")
    created_at = models.DateTimeField(default=timezone.now)
    last_used_at = models.DateTimeField(default=timezone.now)
