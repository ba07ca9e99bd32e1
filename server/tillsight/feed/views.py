"""The routes that the store management system calls with its company's feed key."""

from collections import Counter
from typing import IO
from uuid import UUID

from apiflask import APIBlueprint, HTTPTokenAuth
from flask import request
from sqlalchemy import select

from tillsight.companies.models import Company
from tillsight.database import db
from tillsight.errors import ApiError
from tillsight.feed.datasets import DATASETS
from tillsight.feed.models import FeedImport
from tillsight.feed.schemas import FeedImportResponse, FeedUploadRequest
from tillsight.feed.uploads import accept_upload
from tillsight.secret_codes import hash_secret

MAX_UPLOAD_SIZE = 100 * 1024 * 1024

blueprint = APIBlueprint("feed", __name__, url_prefix="/feed")
feed_auth = HTTPTokenAuth(security_scheme_name="FeedKey")


def verify_feed_key(feed_key: str) -> UUID | None:
    company_id = db.session.scalar(select(Company.id).filter_by(feed_key_hash=hash_secret(feed_key)))
    # Release the connection: the body of an upload may take minutes to arrive.
    db.session.rollback()
    return company_id


feed_auth.verify_token(verify_feed_key)


def get_company_id() -> UUID:
    company_id = feed_auth.current_user
    assert isinstance(company_id, UUID)
    return company_id


@blueprint.before_request
def raise_size_limit() -> None:
    request.max_content_length = MAX_UPLOAD_SIZE


def get_uploaded_streams() -> dict[str, IO[bytes]]:
    """Refuse the parts that the form's schema would drop without notice."""
    if request.args:
        raise ApiError(400, "INVALID_INPUT", "Send options as form fields, not in the query string.")
    part_names = [name for parts in (request.form, request.files) for name, _ in parts.items(multi=True)]
    for name, part_count in Counter(part_names).items():
        if part_count > 1:
            raise ApiError(400, "INVALID_INPUT", f"The field {name!r} is sent {part_count} times.")
    if not request.files or not request.files.keys() <= DATASETS.keys() or request.form.keys() & DATASETS.keys():
        raise ApiError(400, "INVALID_INPUT", f"Send one or more files, in the fields {', '.join(DATASETS)}.")
    return {name: file.stream for name, file in request.files.items()}


@blueprint.post("/imports")
@blueprint.auth_required(feed_auth)
@blueprint.input(FeedUploadRequest, location="files", arg_name="upload")
@blueprint.output(FeedImportResponse, status_code=202)
@blueprint.doc(responses=[413])
def create_import(upload: FeedUploadRequest) -> FeedImportResponse:
    """Upload CSV files for import."""
    return FeedImportResponse.model_validate(accept_upload(get_company_id(), upload, get_uploaded_streams()))


@blueprint.get("/imports/<uuid:import_id>")
@blueprint.auth_required(feed_auth)
@blueprint.output(FeedImportResponse)
def get_import(import_id: UUID) -> FeedImportResponse:
    """Get the status, the row counts and the errors of an import."""
    feed_import = db.session.get(FeedImport, (get_company_id(), import_id))
    if feed_import is None:
        raise ApiError(404, "NOT_FOUND", f"The company has no import {import_id}.")
    return FeedImportResponse.model_validate(feed_import)
