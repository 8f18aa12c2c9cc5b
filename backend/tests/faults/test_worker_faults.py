import signal

from sqlalchemy import update

from app.models import Meal
from app.services.estimate_sweep import MAX_SWEEP_COUNT
from tests.support.account import build_photo_meal


async def test_estimate_of_a_killed_worker_finishes_in_the_next_worker(
    worker, block_estimate, wait_for_estimate
):
    async with block_estimate() as meal:
        await worker.stop(signal.SIGKILL)

    await worker.start()

    estimated_meal = await wait_for_estimate(meal)
    assert (estimated_meal["status"], len(estimated_meal["foods"])) == ("ready", 2)


async def test_estimate_interrupted_by_a_shutdown_finishes_in_the_next_worker(
    worker, block_estimate, wait_for_estimate
):
    async with block_estimate() as meal:
        assert await worker.stop(signal.SIGTERM) == 0

    await worker.start()

    assert (await wait_for_estimate(meal))["status"] == "ready"


async def test_meal_whose_job_always_fails_leaves_estimating(
    account, db, runtime, wait_for_estimate
):
    photo_key = await account.upload_photo()
    await runtime.media_storage.delete_user_photos(account.id)
    meal = await account.call("POST", "/meals", build_photo_meal(photo_key))

    await db.execute(update(Meal).where(Meal.id == meal["id"]).values(sweep_count=MAX_SWEEP_COUNT))
    await db.commit()

    failed_meal = await wait_for_estimate(meal)
    assert (failed_meal["status"], failed_meal["failureCode"]) == ("failed", "internal_error")
