import { Share } from "react-native";

// Android's sheet takes no separate address, so the link is part of the message on both systems.
export const share = ({ title, message, url }) =>
    Share.share({ title, message: `${message} ${url}` }, { subject: title, dialogTitle: title });
