import re
from dataclasses import dataclass

from app.integrations.mail import Mail


@dataclass(frozen=True)
class MailedCode:
    email: str
    code: str


class FakeMailer:
    """Keeps mail in memory instead of sending it."""

    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    async def send(self, mail: Mail) -> None:
        self.sent_mails.append(mail)

    def find_latest_code(self, email: str | None = None) -> MailedCode | None:
        for mail in reversed(self.sent_mails):
            code_match = re.search(r"\b\d{6}\b", mail.text)
            if code_match and email in (None, mail.recipient):
                return MailedCode(email=mail.recipient, code=code_match.group())
        return None
