"""The text of the e-mails."""

from dataclasses import dataclass
from zoneinfo import ZoneInfo

from flask_mail import Message

from tillsight.auth.models import CodePurpose, Language, OneTimeCode


@dataclass(frozen=True)
class MailTemplate:
    subject: str
    body: str


TEMPLATES = {
    (CodePurpose.invitation, Language.en): MailTemplate(
        "Your invitation to Tillsight",
        "You have been invited to see the statistics of {company_name} in Tillsight.\n\n"
        "Open the app, choose to accept an invitation and enter this code:\n\n"
        "    {code}\n\n"
        "The code works once and expires on {expires_at:%d/%m/%Y at %H:%M %Z}.\n"
        "Your account is {email}.\n",
    ),
    (CodePurpose.invitation, Language.it): MailTemplate(
        "Il tuo invito a Tillsight",
        "Hai ricevuto un invito a consultare le statistiche di {company_name} su Tillsight.\n\n"
        "Apri l'app, scegli di accettare un invito e inserisci questo codice:\n\n"
        "    {code}\n\n"
        "Il codice vale una sola volta e scade il {expires_at:%d/%m/%Y alle %H:%M %Z}.\n"
        "Il tuo account è {email}.\n",
    ),
    (CodePurpose.password_reset, Language.en): MailTemplate(
        "Reset your Tillsight password",
        "To choose a new password for {email}, enter this code in the Tillsight app:\n\n"
        "    {code}\n\n"
        "The code works once and expires on {expires_at:%d/%m/%Y at %H:%M %Z}.\n"
        "If you did not ask for it, ignore this message: your password stays the same.\n",
    ),
    (CodePurpose.password_reset, Language.it): MailTemplate(
        "Reimposta la password di Tillsight",
        "Per scegliere una nuova password per {email}, inserisci questo codice nell'app Tillsight:\n\n"
        "    {code}\n\n"
        "Il codice vale una sola volta e scade il {expires_at:%d/%m/%Y alle %H:%M %Z}.\n"
        "Se non lo hai richiesto, ignora questo messaggio: la password resta la stessa.\n",
    ),
}


def build_message(one_time_code: OneTimeCode, code: str) -> Message:
    user = one_time_code.user
    template = TEMPLATES[one_time_code.purpose, user.language]
    body = template.body.format(
        code=code,
        company_name=user.company.name,
        email=user.email,
        expires_at=one_time_code.expires_at.astimezone(ZoneInfo(user.company.time_zone)),
    )
    return Message(template.subject, recipients=[user.email], body=body)
