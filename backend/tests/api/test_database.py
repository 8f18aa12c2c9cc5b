from sqlalchemy import make_url, select

from app.core.database import create_database_engine


async def test_url_takes_the_parameters_that_psql_and_pg_dump_take(settings):
    url = make_url(settings.database_url).update_query_dict({"sslmode": "prefer"})
    engine = create_database_engine(url.render_as_string(hide_password=False))

    async with engine.connect() as connection:
        assert await connection.scalar(select(1)) == 1

    await engine.dispose()
