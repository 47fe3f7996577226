import { POST_LENGTHS } from "@goodturn/rules/postFields";
import { useWatch } from "react-hook-form";
import { ITEM_KIND_LOOKS, optionsOf, POST_KINDS, URGENCY_LOOKS } from "../../../utils/postKinds";
import { ChoicePills, FormField, FormTextField, SegmentedControl } from "../../kit";
import { PostPhotosField } from "../../photos/PostPhotosField";
import { DeadlineField } from "./DeadlineField";
import { FoodFields } from "./FoodFields";
import { PostPlaceField } from "./PostPlaceField";

function PostText({ name, ...props }) {
    return <FormTextField name={name} max={POST_LENGTHS[name].max} {...props} />;
}

function SwapFields({ control }) {
    return (
        <>
            <PostText
                control={control}
                name="offerText"
                label="I offer"
                placeholder="The service you would give"
                multiline
            />
            <PostText
                control={control}
                name="wantText"
                label="I want"
                placeholder="The service you would like in return"
                multiline
            />
        </>
    );
}

function ShareFields({ control }) {
    const isFood = useWatch({ control, name: "itemKind" }) === "food";
    return (
        <>
            <FormField
                as={ChoicePills}
                control={control}
                name="itemKind"
                label="Item category"
                options={optionsOf(ITEM_KIND_LOOKS)}
            />
            <PostText
                control={control}
                name="quantity"
                label="Quantity"
                placeholder="How many, or how much"
            />
            {isFood && <FoodFields control={control} />}
        </>
    );
}

function HelpFields({ control }) {
    return (
        <>
            <FormField
                as={ChoicePills}
                control={control}
                name="urgency"
                label="Urgency"
                options={optionsOf(URGENCY_LOOKS)}
            />
            <FormField as={DeadlineField} control={control} name="neededBy" deadline="neededBy" />
        </>
    );
}

const TYPES = {
    swap: {
        OwnFields: SwapFields,
        purpose: "Trade your service for a neighbour's, one to one.",
        titlePrompt: "e.g. Lunches for a new logo",
        descriptionPrompt: "How much work is it, and when suits you?",
    },
    share: {
        OwnFields: ShareFields,
        purpose: "Give away items or food that you no longer need.",
        titlePrompt: "e.g. Six café chairs",
        descriptionPrompt: "What state is it in, and when can it be collected?",
    },
    help: {
        OwnFields: HelpFields,
        purpose: "Ask the businesses around you for a hand.",
        titlePrompt: "e.g. Help moving a fridge",
        descriptionPrompt: "What needs doing, and how long will it take?",
    },
};

export function PostFields({ control, isTypeFixed }) {
    const { OwnFields, purpose, titlePrompt, descriptionPrompt } = TYPES[useWatch({ control, name: "type" })];
    return (
        <>
            {!isTypeFixed && (
                <FormField
                    as={SegmentedControl}
                    control={control}
                    name="type"
                    label="Type"
                    options={optionsOf(POST_KINDS)}
                    hint={purpose}
                />
            )}
            <PostText control={control} name="title" label="Title" placeholder={titlePrompt} />
            <PostText
                control={control}
                name="description"
                label="Description"
                placeholder={descriptionPrompt}
                multiline
            />
            <FormField as={PostPhotosField} control={control} name="photoUrls" />
            <OwnFields control={control} />
            <FormField as={PostPlaceField} control={control} name="place" />
        </>
    );
}
