"""The supplier's `flask feed` commands."""

from pathlib import Path
from uuid import UUID

import click
from flask import Flask
from flask.cli import AppGroup
from pydantic import ValidationError
from tqdm import tqdm

from tillsight.companies.commands import company_id_argument, format_validation_error, get_company
from tillsight.feed.exporter import export_company
from tillsight.feed.importer import DirectoryError, find_dataset_files, import_directory
from tillsight.feed.parsing.dates import DATE_ORDERS
from tillsight.feed.schemas import FeedError, FeedImportResponse, FileFormat, ImportOptions

feed_commands = AppGroup("feed", help="Import and export a company's data.")


def init_app(app: Flask) -> None:
    app.cli.add_command(feed_commands)


def format_error(error: FeedError) -> str:
    column = f", column {error.column}" if error.column else ""
    return f"{error.dataset}.csv, line {error.line}{column}: {error.message}"


@feed_commands.command("import")
@company_id_argument
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option("--extracted-at", help="When the data was read, such as 2026-11-19T15:02:00+01:00. [default: now]")
@click.option("--dry-run", is_flag=True, help="Validate the files and store nothing.")
@click.option("--encoding", default="utf-8", show_default=True)
@click.option("--date-order", type=click.Choice(DATE_ORDERS), help="Settles dates such as 03/04/2026.")
@click.option("--decimal-separator", type=click.Choice([".", ","]), help="Settles numbers such as 1.234.")
def import_files(company_id: UUID, directory: Path, **option_values: object) -> None:
    """Import the <dataset>.csv files of DIRECTORY."""
    company = get_company(company_id)
    try:
        options = ImportOptions.model_validate(option_values)
        total_size = sum(path.stat().st_size for path in find_dataset_files(directory).values())
    except ValidationError as error:
        raise click.UsageError(format_validation_error(error)) from error
    except DirectoryError as error:
        raise click.ClickException(str(error)) from error

    with tqdm(total=total_size, unit="B", unit_scale=True, disable=None) as progress_bar:
        feed_import = import_directory(
            company.id,
            directory,
            options.extracted_at,
            dry_run=options.dry_run,
            file_format=FileFormat(**options.model_dump()),
            report_progress=progress_bar.update,
        )
    print_result(FeedImportResponse.model_validate(feed_import))


def print_result(result: FeedImportResponse) -> None:
    if result.errors:
        raise click.ClickException("\n".join(["Nothing was imported.", *map(format_error, result.errors)]))
    for dataset in result.datasets:
        ignored = f", ignored columns: {dataset.ignored_columns}" if dataset.ignored_columns else ""
        click.echo(
            f"{dataset.dataset}: {dataset.row_count} rows, {dataset.replaced_partition_count} partitions replaced, "
            f"{dataset.skipped_partition_count} skipped{ignored}"
        )
    if result.dry_run:
        click.echo("Dry run: the files are valid and nothing was stored.")


@feed_commands.command("export")
@company_id_argument
@click.argument("directory", type=click.Path(file_okay=False, path_type=Path))
def export_files(company_id: UUID, directory: Path) -> None:
    """Write the company's data to DIRECTORY, which must be new or empty."""
    company = get_company(company_id)
    if directory.exists() and any(directory.iterdir()):
        raise click.ClickException(f"{directory} is not empty.")
    try:
        row_counts = export_company(company.id, directory)
    except OSError as error:
        raise click.ClickException(f"The export is incomplete: {error}") from error
    for name, row_count in row_counts.items():
        click.echo(f"{name}: {row_count} rows")
