import io
from pathlib import Path
from urllib.parse import urlencode

import openpyxl

SAMPLES_DIRECTORY = Path(__file__).parent / "samples"


def read_sample(name):
    return (SAMPLES_DIRECTORY / name).read_text(encoding="utf-8")


def build_xlsx(**rows_by_sheet_name):
    workbook = openpyxl.Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    file = io.BytesIO()
    workbook.save(file)
    return file.getvalue()


def post_file(api_client, path, content, **options):
    url = f"{path}?{urlencode(options, doseq=True)}"
    return api_client.post(url, content, content_type="application/octet-stream").json()


def preview_file(api_client, content, **options):
    return post_file(api_client, "/patient-import/preview", content, **options)


def import_file(api_client, content, **options):
    return post_file(api_client, "/patient-import", content, **options)
