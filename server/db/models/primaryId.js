import { DataTypes } from "sequelize";

export const primaryId = () => ({ type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 });
