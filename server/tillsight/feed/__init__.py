"""The data feed: CSV files of the store management system, imported into the fact tables."""

from flask import Flask


def init_app(app: Flask) -> None:
    """Register the feed's routes, commands and sweep."""
    # The importer needs the rollups, which import `feed.facts` and therefore this package.
    from tillsight import jobs
    from tillsight.feed import commands, uploads, views

    app.register_blueprint(views.blueprint)
    app.cli.add_command(commands.feed_commands)
    app.cli.add_command(jobs.run_worker)
    jobs.schedule_sweep(app, uploads.SWEEP_TASK)
