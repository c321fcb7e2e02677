from django.db import models

from enquadre.core.models import AccountOwnedModel, EncryptedFile


class ExportState(models.TextChoices):
    PENDING = "pending"
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"


class AccountExport(AccountOwnedModel):
    """The account's latest export. The row and its file are deleted when it expires."""

    state = models.CharField(max_length=8, choices=ExportState, default=ExportState.PENDING)
    progress_percent = models.PositiveSmallIntegerField(default=0)
    # Also identifies the attempt that may store its result.
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # The worker's latest progress report.
    heartbeat_at = models.DateTimeField(null=True)
    # Set when the export is ready or has failed.
    expires_at = models.DateTimeField(null=True)
    file = models.OneToOneField(EncryptedFile, on_delete=models.CASCADE, null=True, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["account"], name="one_export_per_account")]

    @property
    def is_in_progress(self) -> bool:
        return self.state in {ExportState.PENDING, ExportState.RUNNING}
