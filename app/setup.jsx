import { DEFAULT_RADIUS_KM } from "@goodturn/rules/members";
import { useEffect } from "react";
import { Button, Heading, Screen, ScrollBody, Text } from "../components/kit";
import { BusinessFields } from "../components/profile/BusinessFields";
import { NeighbourhoodFields } from "../components/profile/NeighbourhoodFields";
import { SaveProfileButton } from "../components/profile/SaveProfileButton";
import { useDraft } from "../hooks/useDraft";
import { useProfileForm } from "../hooks/useProfileForm";
import { useSignOut } from "../hooks/useSignOut";

const BLANK = {
    displayName: "",
    businessName: "",
    category: null,
    servicesOffered: "",
    photoUrl: null,
    location: {},
    radiusKm: DEFAULT_RADIUS_KM,
};

export default function ProfileSetup() {
    const { draft, saveDraft } = useDraft("profile");
    const form = useProfileForm({ ...BLANK, ...draft });
    const signOut = useSignOut();
    const { subscribe } = form;

    useEffect(
        () => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft({ ...values }) }),
        [subscribe, saveDraft],
    );

    return (
        <Screen footer={<SaveProfileButton form={form} />}>
            <ScrollBody>
                <Heading label="Nearly there" title="Profile setup" className="mt-2" />
                <Text tone="muted">Tell your neighbours who you are. You can change all of this later.</Text>
                <BusinessFields control={form.control} />
                <NeighbourhoodFields control={form.control} />
                <Button variant="quiet" isCompact label="Sign out" onPress={signOut} />
            </ScrollBody>
        </Screen>
    );
}
