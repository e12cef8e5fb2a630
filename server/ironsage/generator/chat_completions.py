import asyncio

import httpx2
import openai
from pydantic import BaseModel, Field, HttpUrl, PositiveInt, SecretStr, ValidationError
from pydantic_settings import SettingsConfigDict

from ironsage.config import EnvironmentConfig
from ironsage.generator.interface import ProviderUnavailableError, UnusableDraftError
from ironsage.generator.prompt import COACH_PROMPT, OUTPUT_SCHEMA, build_user_message
from ironsage.training.context import TrainingContext
from ironsage.training.draft import PlanDraft


class ProviderConfig(EnvironmentConfig):
    model_config = SettingsConfigDict(env_prefix="PROVIDER_")

    base_url: HttpUrl
    model: str
    api_key: SecretStr
    max_completion_tokens: PositiveInt = 12_000
    # The upper bound keeps a call within an attempt's lease and gunicorn's graceful timeout.
    deadline_sec: float = Field(default=75, gt=0, le=100)


class Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    finish_reason: str | None
    message: Message


class Completion(BaseModel):
    """The response fields in use. The SDK's own models accept any body without validation."""

    choices: list[Choice] = Field(min_length=1)


class ChatCompletionsGenerator:
    """Generates plans with any provider that speaks OpenAI's chat completions protocol."""

    def __init__(self, config: ProviderConfig) -> None:
        self._config = config
        # Each call has its own event loop and client. Sharing the context saves loading the
        # CA certificates every time, which would be most of a call's CPU cost.
        self._ssl_context = httpx2.create_ssl_context()

    def generate_plan(self, request_text: str, context: TrainingContext) -> PlanDraft:
        # The SDK's timeout applies to each read. Only cancellation bounds the whole call.
        request = self._request_completion(build_user_message(request_text, context))
        try:
            completion = asyncio.run(asyncio.wait_for(request, self._config.deadline_sec))
        except TimeoutError as error:
            message = f"The provider missed the {self._config.deadline_sec:g} s deadline"
            raise ProviderUnavailableError(message) from error
        except openai.APIStatusError as error:
            message = f"The provider returned HTTP {error.status_code}"
            raise ProviderUnavailableError(message) from error
        except (openai.APIError, ValidationError) as error:
            message = f"The provider call failed with {type(error).__name__}"
            raise ProviderUnavailableError(message) from error
        return parse_draft(completion.choices[0])

    async def _request_completion(self, user_message: str) -> Completion:
        async with openai.AsyncOpenAI(
            base_url=str(self._config.base_url),
            api_key=self._config.api_key.get_secret_value(),
            max_retries=0,
            http_client=openai.DefaultAsyncHttpxClient(verify=self._ssl_context),
        ) as client:
            response = await client.chat.completions.with_raw_response.create(
                model=self._config.model,
                messages=[
                    {"role": "system", "content": COACH_PROMPT},
                    {"role": "user", "content": user_message},
                ],
                response_format={
                    "type": "json_schema",
                    "json_schema": {"name": "plan_draft", "strict": True, "schema": OUTPUT_SCHEMA},
                },
                max_completion_tokens=self._config.max_completion_tokens,
                store=False,
            )
            return Completion.model_validate_json(response.content)


def parse_draft(choice: Choice) -> PlanDraft:
    if choice.message.refusal:
        raise UnusableDraftError("The model refused the request")
    if choice.finish_reason != "stop":
        raise UnusableDraftError(f"finish_reason must be stop; received {choice.finish_reason}")
    try:
        return PlanDraft.model_validate_json(choice.message.content or "")
    except ValidationError as error:
        # Error types only: a location can be a key that the model wrote.
        error_types = ", ".join(sorted({detail["type"] for detail in error.errors()}))
        raise UnusableDraftError(f"The draft failed validation: {error_types}") from error
