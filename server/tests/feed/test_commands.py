from uuid import uuid4

import pytest

from tests.feed.samples import build_sale, get_revenues, write_files


def test_import_prints_the_counts(feed, run_command, tmp_path):
    result = run_command("import", feed.company.id, write_files(tmp_path, {"sale_docs": build_sale(5)}))

    assert result.output == "sale_docs: 1 rows, 1 partitions replaced, 0 skipped\n"


def test_failed_import_prints_file_line_and_column(feed, run_command, tmp_path):
    result = run_command("import", feed.company.id, write_files(tmp_path, {"sale_docs": build_sale("x")}))

    assert result.exit_code == 1
    assert "sale_docs.csv, line 2, column revenue: 'x' is not a number" in result.output


def test_dry_run_stores_nothing(feed, run_command, tmp_path):
    result = run_command("import", feed.company.id, write_files(tmp_path, {"sale_docs": build_sale(5)}), "--dry-run")

    assert result.exit_code == 0
    assert get_revenues(feed.company) == []


def test_misnamed_file_is_refused(feed, run_command, tmp_path):
    write_files(tmp_path, {"sale_docs": build_sale(5), "levels_sales": ""})

    result = run_command("import", feed.company.id, tmp_path)

    assert result.exit_code == 1
    assert "levels_sales.csv is unexpected" in result.output


def test_dataset_of_another_file_type_is_refused(feed, run_command, tmp_path):
    (write_files(tmp_path, {"sale_docs": build_sale(5)}) / "level_sales.txt").touch()

    assert "save it as level_sales.csv" in run_command("import", feed.company.id, tmp_path).output


def test_spreadsheet_beside_its_csv_file_is_ignored(feed, run_command, tmp_path):
    (write_files(tmp_path, {"sale_docs": build_sale(5)}) / "sale_docs.xlsx").touch()

    assert run_command("import", feed.company.id, tmp_path).exit_code == 0


def test_directory_without_files_is_refused(feed, run_command, tmp_path):
    assert "holds none of" in run_command("import", feed.company.id, tmp_path).output


def test_invalid_option_is_named(feed, run_command, tmp_path):
    result = run_command("import", feed.company.id, tmp_path, "--extracted-at=2030-01-01T00:00:00Z")

    assert result.exit_code == 2
    assert "extracted_at" in result.output


@pytest.mark.parametrize("command", ["import", "export"])
def test_unknown_company_is_refused(run_command, tmp_path, command):
    assert "No company has id=" in run_command(command, uuid4(), tmp_path).output


def test_export_does_not_overwrite_files(feed, run_command, tmp_path):
    write_files(tmp_path, {"sale_docs": "existing"})

    assert run_command("export", feed.company.id, tmp_path).exit_code == 1
    assert (tmp_path / "sale_docs.csv").read_text() == "existing"
