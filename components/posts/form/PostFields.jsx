import { POST_LENGTHS } from "@goodturn/rules/postFields";
import { useController, useWatch } from "react-hook-form";
import { urgentNeededBy } from "../../../utils/deadlines";
import { ITEM_KIND_LOOKS, optionsOf, POST_KINDS, URGENCY_LOOKS } from "../../../utils/postKinds";
import { FormField, FormTextField, SegmentedControl } from "../../kit";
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

function ItemKindField({ control }) {
    return (
        <FormField
            as={SegmentedControl}
            control={control}
            name="itemKind"
            label="Item category"
            options={optionsOf(ITEM_KIND_LOOKS)}
        />
    );
}

function ShareFields({ control }) {
    const isFood = useWatch({ control, name: "itemKind" }) === "food";
    return (
        <>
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

function UrgencyField({ control }) {
    const urgency = useController({ control, name: "urgency" }).field;
    const neededBy = useController({ control, name: "neededBy" }).field;

    function handleChange(choice) {
        urgency.onChange(choice);
        if (choice === "urgent" && !neededBy.value) neededBy.onChange(urgentNeededBy(new Date()));
    }

    return (
        <SegmentedControl
            label="Urgency"
            options={optionsOf(URGENCY_LOOKS)}
            hint={urgency.value === "urgent" && "For what can't wait. Neighbours can get it by e-mail."}
            value={urgency.value}
            onChange={handleChange}
        />
    );
}

function HelpFields({ control }) {
    return <FormField as={DeadlineField} control={control} name="neededBy" deadline="neededBy" />;
}

/** A type's `FirstChoice` shapes the rest of the form, so it is made before anything is typed. */
const TYPES = {
    swap: { purpose: "Trade your service for a neighbour's, one to one.", OwnFields: SwapFields },
    share: {
        purpose: "Give away items or food that you no longer need.",
        FirstChoice: ItemKindField,
        OwnFields: ShareFields,
    },
    help: {
        purpose: "Ask the businesses around you for a hand.",
        FirstChoice: UrgencyField,
        OwnFields: HelpFields,
    },
};

const PROMPTS = {
    swap: { title: "e.g. Lunches for a new logo", description: "How much work is it, and when suits you?" },
    item: {
        title: "e.g. Six café chairs",
        description: "What state is it in, and when can it be collected?",
    },
    food: { title: "e.g. Today's pastries", description: "What is there, and when was it made?" },
    help: { title: "e.g. Help moving a fridge", description: "What needs doing, and how long will it take?" },
};

export function PostFields({ control, isTypeFixed }) {
    const [type, itemKind] = useWatch({ control, name: ["type", "itemKind"] });
    const { purpose, FirstChoice, OwnFields } = TYPES[type];
    const prompts = PROMPTS[type === "share" ? itemKind : type];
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
            {FirstChoice && <FirstChoice control={control} />}
            <PostText control={control} name="title" label="Title" placeholder={prompts.title} />
            <PostText
                control={control}
                name="description"
                label="Description"
                placeholder={prompts.description}
                multiline
            />
            <FormField as={PostPhotosField} control={control} name="photoUrls" />
            <OwnFields control={control} />
            <FormField as={PostPlaceField} control={control} name="place" />
        </>
    );
}
