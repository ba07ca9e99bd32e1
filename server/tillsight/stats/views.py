"""The statistics routes."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("stats", __name__)
