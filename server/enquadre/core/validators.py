from datetime import date, datetime

from rest_framework import serializers

MIN_YEAR = 2000
MAX_YEAR = 2090


def validate_year(value: date | datetime) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(
            f"year must be {MIN_YEAR}..{MAX_YEAR}, got {value.year}", code="year_out_of_range"
        )
