import { Router } from 'express';

export const createLocalBilling = () => null;

export const createBillingRouter = () => Router();
