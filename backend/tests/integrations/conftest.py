from tests.mocks.fixtures import app_store, google_play, mock_server, vendor_client  # noqa: F401
