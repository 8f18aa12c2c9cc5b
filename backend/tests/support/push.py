from app.integrations.push import PushResult


class RecordingSender:
    def __init__(self):
        self.deliveries = []
        self.result = PushResult.ACCEPTED

    async def send_message(self, token, message):
        self.deliveries.append((token, message))
        if isinstance(self.result, Exception):
            raise self.result
        return self.result
